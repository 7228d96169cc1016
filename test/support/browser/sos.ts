/** Holds the live trip's SOS button in `container` until the SOS screen opens. */
export async function holdSosButton(phone, container = phone) {
  await container.getByRole('button', { name: /^SOS/ }).hover();
  await phone.mouse.down();
  await phone.getByText('Call 112', { exact: true }).waitFor();
  await phone.mouse.up();
}
