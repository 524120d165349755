import fc from "fast-check"

// Property tests repeat exactly; SEED=<number> tries other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270108) })
