/** The numbers that select a script in server/dev/fake/script. */
export const scriptNumbers = {
  discovery: "+12025550100",
  secondDiscovery: "+12025550101",
  talkRatio: "+12025550102",
  priceObjection: "+12025550103",
  tooShort: "+12025550104",
  voicemail: "+12025550105",
  noAnswer: "+12025550106",
  busy: "+12025550107",
  missingNotice: "+12025550108",
  unreachable: "+12025550109",
  failingAnalyst: "+12025550110",
}
