package seed

import "ringside/server/internal/model"

const (
	leadEmail         = "lead@example.com"
	repEmail          = "rep@example.com"
	emptyAccountEmail = "new@example.com"
	password          = "ringside-dev"
)

// member is a member of the seeded team.
type member struct {
	name        string
	email       string
	methodology model.Methodology
	// areaCode keeps the members' numbers apart, since a number selects a script.
	areaCode string
	// isTestLogin adds contacts, calls with audio and Coach threads.
	isTestLogin       bool
	composedCallCount int
	// A skill is the probability of the better line at each stage of a call. It
	// moves from initialSkill to finalSkill over the 90 days.
	initialSkill, finalSkill float64
}

// members starts with the lead.
var members = []member{
	{
		name: "Renee Castillo", email: leadEmail, methodology: model.MethodologyMeddic, areaCode: "415",
		isTestLogin: true, composedCallCount: 26, initialSkill: 0.6, finalSkill: 0.9,
	},
	{
		name: "Maya Chen", email: repEmail, methodology: model.MethodologySpin, areaCode: "510",
		isTestLogin: true, composedCallCount: 38, initialSkill: 0.05, finalSkill: 0.55,
	},
	{
		name: "Tomás Herrera", email: "tomas@example.com", methodology: model.MethodologyChallenger, areaCode: "619",
		composedCallCount: 19, initialSkill: 0.5, finalSkill: 0.8,
	},
	{
		name: "Aisha Okafor", email: "aisha@example.com", methodology: model.MethodologySpin, areaCode: "206",
		composedCallCount: 17, initialSkill: 0.25, finalSkill: 0.55,
	},
	{
		name: "Ben Kowalski", email: "ben@example.com", methodology: model.MethodologyGeneral, areaCode: "503",
		composedCallCount: 15, initialSkill: 0.15, finalSkill: 0.25,
	},
	{
		name: "Noor Haddad", email: "noor@example.com", methodology: model.MethodologyGeneral, areaCode: "916",
		composedCallCount: 2, initialSkill: 0.4, finalSkill: 0.4,
	},
}

// prospect is a person whom the members call about route planning software.
type prospect struct {
	name       string
	company    string
	style      model.DiscType
	truckCount string
	budget     string
	notes      string
}

// Only the first calledProspectCount prospects have calls. The last is marked "Do not call".
const calledProspectCount = 10

var prospects = []prospect{
	{"Marcus Bell", "Harbor Freight Lines", model.DiscConscientiousness, "forty", "eighteen thousand", "Two depots. Priya, the CFO, signs."},
	{"Elena Petrova", "Northwind Grocers", model.DiscConscientiousness, "ninety", "forty-five thousand", "Audit runs all month."},
	{"Jordan Reyes", "Summit Building Supply", model.DiscDominance, "thirty-five", "twenty thousand", "Keep it short. Mornings only."},
	{"Grace Lindqvist", "Bluebird Linen Service", model.DiscSteadiness, "twenty-two", "twelve thousand", ""},
	{"Sam Adeyemi", "Copper Kettle Catering", model.DiscInfluence, "fourteen", "eight thousand", "Met at the food logistics expo."},
	{"Hannah Brooks", "Evergreen Medical Couriers", model.DiscSteadiness, "sixty", "thirty thousand", ""},
	{"Victor Nakamura", "Redline Auto Parts", model.DiscDominance, "seventy-five", "thirty-eight thousand", ""},
	{"Chloé Martin", "Petal & Stem Wholesale", model.DiscInfluence, "eighteen", "nine thousand", "Peak season is February."},
	{"Omar Siddiqui", "Clearwater Beverages", model.DiscConscientiousness, "fifty", "twenty-six thousand", ""},
	{"Rosa Delgado", "Valley Fresh Produce", model.DiscSteadiness, "twenty-eight", "fifteen thousand", ""},
	{"Ian McAllister", "Granite Furniture Outlet", model.DiscDominance, "twelve", "six thousand", "Referred by Jordan Reyes."},
	{"Wendy Park", "Lakeside Office Supply", model.DiscSteadiness, "ten", "five thousand", "Asked not to be called again."},
}
