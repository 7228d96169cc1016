import { createJpeg } from '../images';

/** Presses the button that opens the photo sheet, picks a JPEG and waits for its upload. */
export async function pickPhoto(phone, buttonName) {
  await phone.getByRole('button', { name: buttonName }).click();
  const pendingChooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Choose from gallery' }).click();
  const chooser = await pendingChooser;

  const pendingUpload = phone.waitForResponse((response) =>
    Boolean(response.request().headers()['content-type']?.startsWith('multipart/')),
  );
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() });
  await pendingUpload;
}

/** On a document's screen, fills or retakes each labelled slot, then sends the document. */
export async function sendDocumentPhotos(phone, slotLabels) {
  for (const label of slotLabels) {
    await pickPhoto(phone, `${label}:`);
    await phone.getByRole('button', { name: `${label}: Retake` }).waitFor();
  }
  await phone.getByRole('button', { name: 'Send for review' }).click();
}
