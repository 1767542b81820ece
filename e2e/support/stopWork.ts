import { attachPhotos } from './photos';

/** Opens the form from Worker home and fills it in. */
export async function fillStopWorkForm(phone, description, location, photoCount = 2) {
  await phone.pressButton(phone.t('stopWork:dangerButton'));
  await phone.getField(phone.t('stopWork:form.description')).fill(description);
  await phone.getField(phone.t('stopWork:form.location')).fill(location);
  if (photoCount > 0) {
    await attachPhotos(phone, photoCount);
  }
}
