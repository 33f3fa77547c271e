package seed

import "ringside/server/internal/model"

var discoveryStages = []stage{
	{
		strong: []string{`rep: Hi {name}, thanks for picking up.
			contact: Hello. Yes, I was expecting you.
			rep: I'd like to ask how you plan deliveries, and then you can tell me if it's worth a second call. Is now still good?
			contact: That works. I have a few minutes before the trucks come back.`},
		weak: []string{`rep: Hi {name}, sorry to bother you. We make route planning software for fleets of every size, and I thought I'd check in. Do you have a minute?
			contact: A minute, yes. Go ahead.`},
	},
	{
		strong: []string{`rep: Walk me through how a day gets planned.
			contact: We run {trucks} trucks. Orders close at six, and one dispatcher sorts them by zip code. {problem}`,
			`rep: Where does planning go wrong most often?
			contact: On Mondays, when all {trucks} trucks are out and the weekend orders land at once. {problem}`},
		weak: []string{`rep: Do you use spreadsheets for your routes? Most companies we talk to still do.
			contact: Mostly, yes, for all {trucks} trucks. {problem}`},
	},
	{
		strong: []string{`rep: What does that cost you in a month?
			contact: I have never added it up. There is the overtime, there is the fuel, and every late order gets a credit note. It is probably a full salary.`},
		weak: []string{`rep: Right, so our planner has live traffic, time windows, proof of delivery and a driver app. It has forty reports, it connects to most order systems, and we just released a new dashboard with a map view. Does that sound useful?
			contact: Some of it might be. I am not sure we would use all that.`},
	},
	{
		strong: []string{`rep: We see that a lot in fleets your size. If you could fix it, what would it mean for you?
			contact: {priority}
			rep: That helps. The planner rebuilds a route in under a minute, which usually cuts overtime by a third.
			contact: I'd want it running before the end of spring. We're also looking at Route Wise.`},
		weak: []string{`rep: The other thing people like is the setup. We import your addresses, we load your vehicles, and we run two webinars, so it's pretty painless. Is ease of use important to you?
			contact: {priority}`},
	},
	{
		strong: []string{`rep: What budget do you have in mind?
			contact: We set aside {budget} dollars for this year, and that has to cover the setup as well.
			rep: Who else has a say in this, and what would they need to see?
			contact: Our COO signs the contract. She will ask how soon it pays for itself.`},
		weak: []string{`rep: We have three plans, and the middle one is forty-five dollars a truck each month. Is that in your range?
			contact: Our budget is about {budget} dollars a year, so I would have to work it out.`,
			`rep: Pricing depends on the plan and the number of trucks, and there's a setup fee on top. Are you the right person for this?
			contact: I run the fleet, so it starts with me.`},
	},
}

var problems = []string{
	"We lose two hours every morning moving stops around by hand.",
	"We miss a delivery window most days, and I hear about each one.",
	"We waste a lot of fuel, because two trucks end up on the same street.",
	"Our biggest problem is late orders, since nobody can tell which driver is closest.",
}

var prioritiesByStyle = map[model.DiscType][]string{
	model.DiscDominance: {
		"The bottom line is more stops per truck. I want results in a month. I decide fast when it works.",
		"I need the trucks out by seven. Just tell me how quickly that happens. Results are all I look at.",
	},
	model.DiscInfluence: {
		"Oh, I would love that. Our customers would be so excited to see the van on a map. It's a great story for us.",
		"That would be fantastic. The drivers are a fun bunch. They'd love to get home on time.",
	},
	model.DiscSteadiness: {
		"My team has to be comfortable with it. We don't rush changes here. Good training matters more than features.",
		"I worry about disrupting the drivers. Everyone has their routine. We'd need support for the first months.",
	},
	model.DiscConscientiousness: {
		"I'd have to see the data first. Show me exactly how many miles it removes. I compare every option in detail.",
		"A ten percent drop in mileage would justify it. I'd like the breakdown in writing. I check the numbers myself.",
	},
}

// objection is the contact's line, followed by the rep's handling of it.
type objection struct {
	stage
	line                  string
	outcomeWithoutMeeting model.Outcome
}

var (
	priceHandling = stage{
		strong: []string{`rep: That's fair to raise. What are you weighing it against?
			contact: What we pay today, I suppose, although that leaves out the overtime.`},
		weak: []string{`rep: It's really very competitive for what you get. Maybe I could ask about a discount.
			contact: You can ask, but I'm not promising anything.`},
	}
	objections = []objection{
		{priceHandling, "contact: I looked at your prices, and that's too expensive for a fleet like ours.", model.OutcomeFollowUp},
		{priceHandling, "contact: I have to say, the price is too high. It's more than we planned.", model.OutcomeNotInterested},
		{stage{
			strong: []string{`rep: Understood. What happens if the busy season starts with the same process?
				contact: The same mess as last year. So it might be worth preparing now.`},
			weak: []string{`rep: No pressure at all. I can try you again sometime.
				contact: Yes, do that.`},
		}, "contact: This is not a good time, because we're moving warehouses.", model.OutcomeNotNow},
		{stage{
			strong: []string{`rep: Of course. How could I help you make the case?
				contact: One page with the savings would do it. She doesn't read slides.`},
			weak: []string{`rep: Sure, I guess you could forward our brochure.
				contact: I can pass it on.`},
		}, "contact: It's not my decision alone. I have to run it by our COO.", model.OutcomeFollowUp},
		{stage{
			strong: []string{`rep: Take the time you need. Which part are you least sure about?
				contact: Whether the drivers will use it. The last app we bought stayed in the glove box.`},
			weak: []string{`rep: Totally, it's a big step. All the features are on our website if you want another look.
				contact: All right.`},
		}, "contact: I need to think about it.", model.OutcomeFollowUp},
	}
)

var closingStage = stage{
	strong: []string{`rep: I'll send a savings estimate for your {trucks} trucks tomorrow. Can we meet {day} at ten to go through it?
		contact: {day} at ten is fine. Put it in my calendar.`,
		`rep: I'll send two customer references today. I'll prepare a demo with last week's routes. Does {day} at two work?
		contact: Yes, {day} works. I'll bring our dispatcher.`},
	weak: []string{`rep: I'll email a brochure today. Have a look, and let me know what you think.
		contact: Okay, thanks. Goodbye.`,
		`rep: I'll send the price list this week. Thanks for your time, {name}.
		contact: Sure. I'll read it when I can.`},
}
