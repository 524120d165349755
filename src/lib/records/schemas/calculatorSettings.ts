/** What the calculators remember. */
export const calculatorSettings = {}
