/** The numbers that select a script of the fake call provider. */
export const scriptNumbers = {
  discovery: "+14155550132",
}
