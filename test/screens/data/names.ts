const POSITIONS = {
  origin: { lat: 18.5965, lng: 73.718 },
  home: { lat: 18.5924, lng: 73.7572 },
  work: { lat: 18.545, lng: 73.8275 },
  destination: { lat: 18.5305, lng: 73.8495 },
  otherCity: { lat: 19.0728, lng: 72.8826 },
};

export const NAME_SETS = {
  long: {
    rider: 'Lakshmipriyadarshini Venkataraghavan',
    driver: 'Venkatanarasimha Rajagopalachari',
    others: ['Chandrashekhar Bandyopadhyay', 'Sana Mirza', 'ज्ञानेश्वरी देशपांडे', 'Harsimranjeet Gill'],
    places: labelPlaces({
      origin: 'Rajiv Gandhi Infotech Park, Hinjewadi Phase 2',
      home: 'Wakad Bridge',
      work: 'Savitribai Phule Pune University',
      destination: 'Shivajinagar District Court Metro Station',
      otherCity: 'Lokmanya Tilak Terminus, Mumbai',
    }),
  },
  short: {
    rider: 'Meera Iyer',
    driver: 'Arjun Deshmukh',
    others: ['Rohit Bose', 'Sana Mirza', 'Neha Joshi', 'Kabir Gill'],
    places: labelPlaces({
      origin: 'Hinjewadi Phase 2',
      home: 'Wakad',
      work: 'Pune University',
      destination: 'Shivajinagar',
      otherCity: 'Mumbai',
    }),
  },
};

function labelPlaces(labels) {
  return Object.fromEntries(
    Object.entries(labels).map(([key, label]) => [key, { ...POSITIONS[key], label }]),
  );
}
