export type ChatParams = {
  Chat: { rideId: string };
};
