import type { NamedPoint } from '@ekraah/core/geometry';

export const SAMPLE_PLACES = {
  wakad: { label: 'Wakad', lat: 18.5987, lng: 73.7645 },
  hinjewadi: { label: 'Hinjewadi', lat: 18.5913, lng: 73.7389 },
  puneUniversity: { label: 'Pune University', lat: 18.5416, lng: 73.8285 },
  shivajinagar: { label: 'Shivajinagar', lat: 18.5314, lng: 73.8446 },
  pune: { label: 'Pune', lat: 18.5196, lng: 73.8554 },
  lonavala: { label: 'Lonavala', lat: 18.7528, lng: 73.4057 },
  panvel: { label: 'Panvel', lat: 18.9888, lng: 73.1101 },
  mumbai: { label: 'Mumbai', lat: 19.0728, lng: 72.8826 },
  hebbal: { label: 'Hebbal', lat: 13.0358, lng: 77.597 },
  marathahalli: { label: 'Marathahalli', lat: 12.9569, lng: 77.7011 },
  whitefield: { label: 'Whitefield', lat: 12.9698, lng: 77.75 },
  silkBoard: { label: 'Silk Board', lat: 12.9174, lng: 77.6229 },
  electronicCity: { label: 'Electronic City', lat: 12.8452, lng: 77.6602 },
} satisfies Record<string, NamedPoint>;
