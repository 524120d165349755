import { anyOf } from "./spans"

export const MONTH = anyOf(`jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july?
  aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`)

export const WEEKDAY = anyOf(`sun(?:day)? mon(?:day)? tue(?:s|sday)? wed(?:nesday)?
  thu(?:rs?|rsday)? fri(?:day)? sat(?:urday)?`)

export const GERMAN_WEEKDAYS = "sonntag montag dienstag mittwoch donnerstag freitag samstag"
export const GERMAN_MONTHS =
  "januar februar märz april mai juni juli august september oktober november dezember"

/** Verbs that open something still to do. */
export const ERRAND = anyOf(`add apply arrange ask attend bake book borrow bring build buy call
  cancel change charge chase check choose claim clean clear close collect compare complete confirm
  contact cook(?!\\s(?:salary|wage)) create delete deliver deposit discuss dispute do don['’]?t
  donate download draft drink drive drop eat edit email feed fetch file fill find finish fix follow
  get give go install invest invite join keep learn leave lend listen look mail make meditate meet
  merge message move must need open order organi[sz]e pack pay pick ping plan play post practi[cs]e
  prepare print put read register remember remind remove renew repay replace reply request research
  reserve return review revise ring run save scan schedule see sell send set settle share should
  sign solve sort start study submit swim take talk tell test text top transfer try update upgrade
  upload verify visit wake walk wash watch weigh withdraw write`)

/** Words after which a number names something. */
export const NUMBERED = anyOf(`account apartment apt batch bp bug build cabin channel code desk
  episode ep error ext extension flat form gate highway id invoice issue locker no number otp page pages
  passcode password pg pin pincode plot pnr pr rank ref room route score steps suite weight zip`)

/** Words after which a small number names something, while a large one may be its price. */
export const ORDERED = anyOf(`age aisle appointment article assignment berth block ch chap chapters?
  class day door exercise figure floor grade group hall ios iphone item lane lecture lesson level
  line meeting module part phase platform problem question round row season seat section sector
  semester size slide sprint stage step table task terminal track unit verse version vol volume
  ward week windows year`)

/** Things that are booked for a time of the working day. */
export const APPOINTMENT = new RegExp(
  `\\b${anyOf("appointment class dentist doctor exam interview meeting office school stand-?up")}\\b`,
  "i"
)

/** Words before which a number measures something. */
export const UNIT = anyOf(`bottles? boxes cal calories cm copies cups? days? degrees dozen feet ft g
  gb glass(?:es)? gms? grams? guests hours? hrs? inch(?:es)? items kcal kgs? kilos? kms?
  kilomet(?:er|re)s? l laps lbs? lit(?:er|re)s? ltrs? m marks mb met(?:er|re)s? mg mi miles? mins?
  minutes? ml mm months? nights oz packets? packs? pages? pcs people percent pieces? points pounds?
  push-?ups questions reps secs? seconds sets squats steps tb tbsp times tsp units weeks? words
  x years? yrs?`)
