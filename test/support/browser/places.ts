/** Opens the place picker from the button named `buttonName`, and picks the best match for `text`. */
export async function choosePlace(phone, buttonName, text) {
  await phone.getByRole('button', { name: buttonName }).click();
  const picker = phone.getByRole('dialog');
  await picker.getByLabel('Search for a place').fill(text);
  await picker.getByRole('button', { name: text }).first().click();
  await picker.waitFor({ state: 'hidden' });
}
