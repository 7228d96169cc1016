export function getInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  return firstCharacter.toUpperCase();
}
