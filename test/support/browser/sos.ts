/** Holds the live trip's SOS button until the SOS screen opens. */
export async function holdSosButton(phone) {
  await phone.getByRole('button', { name: /^SOS/ }).hover();
  await phone.mouse.down();
  await phone.getByText('Call 112', { exact: true }).waitFor();
  await phone.mouse.up();
}
