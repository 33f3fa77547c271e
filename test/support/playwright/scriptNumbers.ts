/** The numbers of the scripts in server/dev/fake/script that the tests dial. */
export const scriptNumbers = {
  discovery: "+12025550100",
  secondDiscovery: "+12025550101",
  talkRatio: "+12025550102",
  priceObjection: "+12025550103",
  tooShort: "+12025550104",
  busy: "+12025550107",
  failingAnalyst: "+12025550110",
}
