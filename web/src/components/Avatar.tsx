import { AVATAR_TONES } from '@ekraah/core/tokens';

export function Avatar({ name, photoUrl }: { name: string; photoUrl?: string | null }) {
  if (photoUrl) return <img className="badge" src={photoUrl} alt="" />;
  const [initial = '?'] = name;
  const tone = AVATAR_TONES[initial.charCodeAt(0) % AVATAR_TONES.length];
  return (
    <span className="badge" data-tone={tone} aria-hidden>
      {initial.toUpperCase()}
    </span>
  );
}
