import { reviewEndpoints } from '@ekraah/core/api/review';
import { vehicleEndpoints } from '@ekraah/core/api/vehicles';
import { verificationEndpoints } from '@ekraah/core/api/verification';
import type { VehicleInput } from '@ekraah/core/entities';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { DOCUMENT_SIDES, DOCUMENT_TYPES, type DocumentType } from '@ekraah/core/verification';
import axios from 'axios';
import { buildClaims } from '../../test-logins/accounts';
import type { SampleUser, Seeder } from '../seeder';
import { drawSpecimen, type SpecimenHolder } from '../specimen-images';
import { SUPPORT_PEOPLE } from '../support-people';
import { ignoreRefusal } from '../trip-actions';

interface Applicant extends SpecimenHolder {
  waitingMin: number;
  vehicle?: VehicleInput;
  approvedTypes?: DocumentType[];
  blurredType?: DocumentType;
}

const IDENTITY_TYPES: DocumentType[] = ['id', 'selfie'];
const HATCHBACK = { seatCount: 5, fuelType: 'petrol', kmPerLitre: 19 } as const;

const APPLICANTS: Applicant[] = [
  {
    name: 'Ritika Banerjee',
    gender: 'female',
    shirtColour: '#c2566b',
    waitingMin: 310,
    vehicle: {
      ...HATCHBACK,
      make: 'Hyundai',
      model: 'i20',
      colour: 'White',
      plate: 'KA 03 NF 2718',
    },
  },
  {
    name: 'Gurpreet Sandhu',
    gender: 'male',
    shirtColour: '#3f7cac',
    waitingMin: 135,
    blurredType: 'id',
  },
  {
    name: 'Mohammed Irfan',
    gender: 'male',
    shirtColour: '#4c8c5c',
    waitingMin: 48,
    approvedTypes: IDENTITY_TYPES,
    vehicle: { ...HATCHBACK, make: 'Tata', model: 'Tiago', colour: 'Blue', plate: '22 BH 6403 AC' },
  },
  { name: 'Shreya Hegde', gender: 'female', shirtColour: '#d9a03f', waitingMin: 9 },
];

export async function addVerificationQueue(seeder: Seeder): Promise<void> {
  for (const [index, applicant] of APPLICANTS.entries()) {
    await seeder.setTime(addMilliseconds(seeder.startTime, -applicant.waitingMin * MINUTE_MS));
    const user = await seeder.signIn({
      claims: buildClaims(`applicant${index}`, applicant.name),
      profile: { gender: applicant.gender },
    });
    const documentCount = await seeder.context.db.verificationDocument.count({
      where: { userId: user.id },
    });
    if (documentCount === 0) await ignoreRefusal(submitDocuments(seeder, user, applicant));
  }
}

async function submitDocuments(seeder: Seeder, user: SampleUser, applicant: Applicant) {
  const reviewer = await seeder.signIn(SUPPORT_PEOPLE.reviewer);
  const vehicle =
    applicant.vehicle &&
    (await user.callApi(vehicleEndpoints.addVehicle, { body: applicant.vehicle }));

  for (const type of vehicle ? DOCUMENT_TYPES : IDENTITY_TYPES) {
    const isBlurred = type === applicant.blurredType;
    const imageIds = [];
    for (const side of DOCUMENT_SIDES[type]) {
      imageIds.push(
        await uploadImage(seeder, user, await drawSpecimen(applicant, { type, side, isBlurred })),
      );
    }
    const { id, revision } = await user.callApi(verificationEndpoints.submitDocument, {
      body: { type, imageIds, vehicleId: vehicle?.id },
    });
    if (applicant.approvedTypes?.includes(type)) {
      await reviewer.callApi(reviewEndpoints.decideDocument, {
        params: { id },
        body: { revision, status: 'approved' },
      });
    }
  }
}

async function uploadImage({ context }: Seeder, user: SampleUser, jpeg: Buffer): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'specimen.jpg');
  const response = await axios.post<{ id: string }>(
    context.config.publicUrl + verificationEndpoints.uploadImage.path,
    form,
    { headers: { Authorization: `Bearer ${user.token}` }, proxy: false },
  );
  return response.data.id;
}
