import type { NamedPoint } from '@ekraah/core/geometry';

export const SAMPLE_PLACES = {
  wakad: { label: 'Wakad', lat: 18.5975, lng: 73.762 },
  hinjewadi: { label: 'Hinjewadi Phase 2', lat: 18.5965, lng: 73.718 },
  puneUniversity: { label: 'Pune University', lat: 18.545, lng: 73.8275 },
  shivajinagar: { label: 'Shivajinagar', lat: 18.5305, lng: 73.8495 },
  pune: { label: 'Pune', lat: 18.5196, lng: 73.8554 },
  lonavala: { label: 'Lonavala', lat: 18.7528, lng: 73.4058 },
  panvel: { label: 'Panvel', lat: 18.9905, lng: 73.117 },
  mumbai: { label: 'Mumbai', lat: 19.0728, lng: 72.8826 },
  hebbal: { label: 'Hebbal', lat: 13.041, lng: 77.5905 },
  marathahalli: { label: 'Marathahalli', lat: 12.9568, lng: 77.7012 },
  whitefield: { label: 'Whitefield', lat: 12.9698, lng: 77.75 },
  silkBoard: { label: 'Silk Board', lat: 12.9175, lng: 77.623 },
  electronicCity: { label: 'Electronic City', lat: 12.848, lng: 77.67 },
} satisfies Record<string, NamedPoint>;
