import { chooseFiles, createPhotoFile, PDF_FILE } from './photos';

export async function openProfile(phone) {
  await phone.pressButton(phone.t('home:settings'));
  await phone.pressButton(phone.t('settings:profile'));
}

export async function openMember(phone, name) {
  await phone.pressButton(phone.t('home:settings'));
  await phone.pressButton(phone.t('members:title'));
  await phone.page.getByRole('textbox').fill(name);
  await phone.pressButton(name);
}

/** `kind` is `certificate` or `license`. */
export function openCredentialForm(phone, kind) {
  return phone.pressButton(phone.t('credentials:add', { name: phone.t(`credentials:${kind}`) }));
}

export async function attachPdf(phone) {
  await phone.pressButton(phone.t('files:addDocument'));
  await chooseFiles(phone, 'pdf', PDF_FILE);
}

export async function fillLicense(phone, expiryDate) {
  const photo = await createPhotoFile(phone);
  await phone.pressButton(phone.t('files:addDocument'));
  await chooseFiles(phone, 'gallery', photo);
  await phone.getField(phone.t('credentials:licenseNo')).fill('서울07-2017-1234-01');
  await phone.pressButton(phone.t('credentials:licenseExpiry'));
  await phone.page.locator('input[type=date]').fill(expiryDate);
  await phone.pressButton(phone.t('done'));
}
