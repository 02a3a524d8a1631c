/** Returns the credits for speaking `characterCount` characters: at least one unit, rounded up. */
export function calculateSpeechCost(characterCount, costs) {
  const unitCount = Math.ceil(characterCount / costs.speechUnitCharacters);
  return Math.max(unitCount, 1) * costs.speechUnit;
}
