import { LOGO_MARK } from '@ekraah/core/tokens';

export function Logo({ size }: { size: number }) {
  const { size: side, cornerRadius, strokeWidth, path, dot } = LOGO_MARK;
  return (
    <svg className="logo" width={size} height={size} viewBox={`0 0 ${side} ${side}`} aria-hidden>
      <rect width={side} height={side} rx={cornerRadius} />
      <path
        d={path}
        fill="none"
        stroke="currentColor"
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
      <circle {...dot} fill="currentColor" />
    </svg>
  );
}
