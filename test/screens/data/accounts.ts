import { requireSuccess } from '../../support/api-client';
import { requestDeletion, signInAgain } from '../../support/privacy';
import { postSuspension } from '../../support/review';
import { publishSeries } from '../../support/rides';
import { addVehicle, submitDocument, submitDriverDocuments } from '../../support/verification';
import { getTimestamp, TODAY } from './seeder';

/** A user in each state of an account. */
export async function seedAccounts(seeder, { reviewer }) {
  const createUnverifiedUser = () => seeder.createRider({ verified: 'none' });
  const newUser = await createUnverifiedUser();
  const userWithoutProfile = await seeder.backend.signIn({ sub: 'neha.joshi' });

  const applicant = await createUnverifiedUser();
  await submitDriverDocuments(applicant);
  const rejectedApplicant = await createUnverifiedUser();
  const { selfie } = await submitDriverDocuments(rejectedApplicant);
  await decideDocument(reviewer, selfie, {
    status: 'rejected',
    reason: "We can't see your face clearly. Face the camera in good light.",
  });

  const suspendedUser = await seeder.createRider();
  await requireSuccess(postSuspension(reviewer, suspendedUser));
  const signedOutUser = await seeder.createRider();
  await requestDeletion(signedOutUser);
  const userPendingDeletion = await signInAgain(seeder.backend, signedOutUser);

  return {
    newUser,
    userWithoutProfile,
    applicant,
    rejectedApplicant,
    suspendedUser,
    userPendingDeletion,
    pausedSeries: await seedPausedSeries(seeder),
  };
}

/** What the rider and the driver have saved in their profiles. */
export async function seedProfiles({ commute, places }, { driver, rider, reviewer }, searchTime) {
  await requireSuccess(rider.post('/me/places', { kind: 'home', point: commute.from }));
  await requireSuccess(rider.post('/me/places', { kind: 'work', point: commute.to }));
  const savedCommute = await requireSuccess(
    rider.post('/me/commutes', { ...commute, time: '18:15', weekdays: [1, 2, 3, 4, 5] }),
  );
  await requireSuccess(
    rider.post('/me/ride-alerts', { from: commute.from, to: places.otherCity, at: searchTime }),
  );
  await requireSuccess(driver.put(`/me/blocks/${reviewer.id}`));

  const secondVehicle = await addVehicle(driver, {
    model: 'Grand Vitara',
    colour: 'Midnight blue',
  });
  const registration = await submitDocument(driver, 'rc', secondVehicle.id);
  await decideDocument(reviewer, registration, { status: 'approved' });
  return { savedCommute, secondVehicle };
}

/** A change of name sends a driver back to review, which pauses their series. */
async function seedPausedSeries(seeder) {
  const driver = await seeder.createDriver();
  const { seriesId } = await publishSeries(driver, {
    ...seeder.route,
    departAt: getTimestamp(TODAY + 3, '07:00'),
    weekdays: [1],
    endDate: '2027-02-08',
  });
  await requireSuccess(driver.patch('/me', { name: 'Imran Qureshi' }));
  return { driver, seriesId };
}

function decideDocument(reviewer, { id, revision }, decision) {
  return requireSuccess(
    reviewer.post(`/review/documents/${id}/decision`, { revision, ...decision }),
  );
}
