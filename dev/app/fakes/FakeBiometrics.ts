import type { BiometricsAdapter } from '@/adapters/biometrics'

export class FakeBiometrics implements BiometricsAdapter {
  isEnrolled = false
  /** The result of each check. */
  isMatch = true

  isAvailable = async () => this.isEnrolled

  authenticate = async () => this.isEnrolled && this.isMatch
}
