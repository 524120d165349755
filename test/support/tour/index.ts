import { calculatorLegs } from "./calculators"
import { financeLegs } from "./finance"
import { homeLegs } from "./home"
import { noteLegs } from "./notes"
import { planningLegs } from "./planning"
import { settingsLegs } from "./settings"
import { vaultLegs } from "./vault"

/** Every screen and sheet of the app. A new one gets a stop on one of these legs. */
export const tour = [
  ...homeLegs,
  ...noteLegs,
  ...planningLegs,
  ...vaultLegs,
  ...financeLegs,
  ...calculatorLegs,
  ...settingsLegs,
]
