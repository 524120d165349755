import { UserFacingError } from "@/lib/errors"
import type { Biometrics } from "@/lib/services/locks"

/** Why a fingerprint or face can't open the app on this phone, or null if it can. */
export async function biometricsProblem(biometrics: Biometrics): Promise<string | null> {
  try {
    if (!(await biometrics.hasSensor()))
      return "This phone has no sensor for it, or doesn’t let Pocketfold use it."
    const lock = await biometrics.phoneLock()
    if (lock === "strongBiometric") return null
    return lock === "weakBiometric"
      ? "This phone’s face unlock isn’t secure enough. Add a fingerprint in its settings."
      : "Add a fingerprint or face in the phone’s settings first."
  } catch {
    return "The phone’s sensor isn’t answering."
  }
}

/** A prompt that breaks is a refusal like any other, since the PIN is always there. */
export function passesBiometrics(biometrics: Biometrics): Promise<boolean> {
  return biometrics.prompt("Unlock Pocketfold").catch(() => false)
}

/** Throws unless the person can unlock the phone itself, or it has no lock. */
export async function requirePhoneOwner(biometrics: Biometrics, reason: string): Promise<void> {
  if ((await biometrics.phoneLock()) === "none") return
  if (!(await biometrics.promptPhoneLock(reason)))
    throw new UserFacingError("The phone didn’t confirm that it’s you. Nothing was changed.")
}
