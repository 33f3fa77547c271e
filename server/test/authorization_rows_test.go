package test

// accessRule says who may use an operation on the fixture's resources.
type accessRule string

const (
	// accessPublic needs no sign-in.
	accessPublic accessRule = "public"
	// accessSelf acts on the caller's own account, whoever the caller is.
	accessSelf accessRule = "self"
	// accessOwner names a resource of the fixture's owner, who is a rep.
	accessOwner accessRule = "owner"
	// accessMember acts on the caller's team.
	accessMember accessRule = "member"
	// accessLead acts on the team that the caller leads.
	accessLead accessRule = "lead"
	// accessTeamLead names a resource of the fixture's team, and needs its lead.
	accessTeamLead accessRule = "team lead"
)

// authorizationRow is a valid request. The fixture fills in each {placeholder}.
type authorizationRow struct {
	rule  accessRule
	query string
	body  string
}

const (
	deviceField    = `"device":{"installationId":"{newId}","name":"Phone"}`
	periodQuery    = "days=7&timeZone=UTC"
	contactFields  = `"name":"Tom","phoneE164":"+12125550188"`
	passwordFields = `"email":"{newId}@example.com","password":"a long password",` + deviceField
)

var authorizationRows = map[string]authorizationRow{
	"getAuthOptions": {rule: accessPublic},
	"signUp":         {rule: accessPublic, body: `{` + passwordFields + `}`},
	"signIn":         {rule: accessPublic, body: `{` + passwordFields + `}`},
	"signInWithProvider": {
		rule: accessPublic, body: `{"provider":"none","identityToken":"token","nonce":"{newId}",` + deviceField + `}`,
	},
	"refreshTokens":        {rule: accessPublic, body: `{"refreshToken":"{refreshToken}"}`},
	"requestPasswordReset": {rule: accessPublic, body: `{"email":"{newId}@example.com"}`},
	"resetPassword": {
		rule: accessPublic, body: `{"email":"a@example.com","code":"000000","newPassword":"a long password",` + deviceField + `}`,
	},
	// The signed address stands in for the sign-in. The audio tests cover it.
	"streamAudio": {rule: accessPublic, query: "token={audioToken}"},

	"signOut":                  {rule: accessSelf},
	"requestEmailVerification": {rule: accessSelf},
	"verifyEmail":              {rule: accessSelf, body: `{"code":"000000"}`},
	"changePassword":           {rule: accessSelf, body: `{"currentPassword":"wrong","newPassword":"a long password"}`},
	"listAuthSessions":         {rule: accessSelf},
	"getUser":                  {rule: accessSelf},
	"updateUser":               {rule: accessSelf, body: `{"displayName":"Sam"}`},
	"deleteUserData":           {rule: accessSelf},
	"exportUserData":           {rule: accessSelf},
	"listContacts":             {rule: accessSelf},
	"importContacts":           {rule: accessSelf, query: "region=US&isPreview=true"},
	"listBlockedNumbers":       {rule: accessSelf},
	"blockNumber":              {rule: accessSelf, body: `{"phoneE164":"+12125550188"}`},
	"unblockNumber":            {rule: accessSelf, query: "phoneE164=%2B12125550188"},
	"listCalls":                {rule: accessSelf, query: "contactId={contactId}"},
	"getActiveCall":            {rule: accessSelf},
	"searchCalls":              {rule: accessSelf, query: "query=budget"},
	"listCoachThreads":         {rule: accessSelf},
	"listRecentObjections":     {rule: accessSelf},
	"getInsights":              {rule: accessSelf, query: periodQuery},
	"createTeam":               {rule: accessSelf, body: `{"name":"East"}`},
	"joinTeam":                 {rule: accessSelf, body: `{"code":"AAAAAAAA"}`},
	"streamEvents":             {rule: accessSelf},
	"gradeResponse": {
		rule: accessSelf, body: `{"objectionType":"price","objection":"Costly.","response":"Why?","contactId":"{contactId}"}`,
	},

	"revokeAuthSession": {rule: accessOwner},
	"createContact":     {rule: accessOwner, body: `{"id":"{contactId}",` + contactFields + `}`},
	"getContact":        {rule: accessOwner},
	"updateContact":     {rule: accessOwner, body: `{` + contactFields + `}`},
	"deleteContact":     {rule: accessOwner},
	"getDiscProfile":    {rule: accessOwner},
	"getBrief":          {rule: accessOwner},
	"startCall": {
		rule: accessOwner, body: `{"id":"{newId}","phoneE164":"+12125550188","contactId":"{contactId}","offerSdp":"v=0"}`,
	},
	"getCall":           {rule: accessOwner},
	"deleteCall":        {rule: accessOwner},
	"hangUpCall":        {rule: accessOwner},
	"sendDigits":        {rule: accessOwner, body: `{"digits":"1"}`},
	"restartMedia":      {rule: accessOwner, body: `{"offerSdp":"v=0"}`},
	"playNotice":        {rule: accessOwner},
	"discardRecording":  {rule: accessOwner},
	"setCallOutcome":    {rule: accessOwner, body: `{"outcome":"follow_up"}`},
	"setCallContact":    {rule: accessOwner, body: `{}`},
	"getTranscript":     {rule: accessOwner},
	"updateFollowUp":    {rule: accessOwner, body: `{"text":"Hi","baseText":""}`},
	"updateNextStep":    {rule: accessOwner, body: `{"isCompleted":true}`},
	"retryAnalysis":     {rule: accessOwner},
	"getAudioAddress":   {rule: accessOwner},
	"getCoachThread":    {rule: accessOwner},
	"deleteCoachThread": {rule: accessOwner},
	"askCoach":          {rule: accessOwner, body: `{"id":"{newId}","text":"What budget?","mode":"memory","timeZone":"UTC"}`},

	"getTeam":            {rule: accessMember},
	"leaveTeam":          {rule: accessMember},
	"getTeamBenchmarks":  {rule: accessMember, query: periodQuery},
	"listSharedInsights": {rule: accessMember},

	"renameTeam":    {rule: accessLead, body: `{"name":"East"}`},
	"dissolveTeam":  {rule: accessLead},
	"listInvites":   {rule: accessLead},
	"createInvites": {rule: accessLead, body: `{"emails":["{newId}@example.com"]}`},

	"setMemberRole":       {rule: accessTeamLead, body: `{"role":"lead"}`},
	"removeMember":        {rule: accessTeamLead},
	"getMemberTrends":     {rule: accessTeamLead, query: periodQuery},
	"resendInvite":        {rule: accessTeamLead},
	"revokeInvite":        {rule: accessTeamLead},
	"shareInsight":        {rule: accessTeamLead, body: `{"callId":"{leadCallId}","note":"Listen."}`},
	"deleteSharedInsight": {rule: accessTeamLead},
}
