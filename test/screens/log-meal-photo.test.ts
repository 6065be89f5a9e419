import { fireEvent, screen } from '@testing-library/react-native';
import { openLogMeal, overrideNextEstimate, photographMeal, typeMeal } from '@test/app/log-meal';
import { backend, createErrorResponse } from '@test/app/mock-backend';
import { fillField, pressControl, restartApp } from '@test/app/render-app';
import { FAKE_FILE_BASE64 } from '@test/fakes/file-storage.fake';

import { listDrafts } from '@/db/meals';

function getShownPhotoUri() {
  return screen.getByLabelText('Meal photo').props.source[0].uri;
}

it('sends a library photo with its note', async () => {
  await openLogMeal({ preferences: { lastLogMealTab: 'photo' } });

  await pressControl('Choose from library');
  await fillField('Note (optional)', 'fried in butter');
  await pressControl('Estimate');

  expect(backend.estimateRequests).toEqual([
    { language: 'en', text: 'fried in butter', photoBase64: FAKE_FILE_BASE64 },
  ]);
});

it('replaces and deletes the photo on a retake', async () => {
  const { services } = await openLogMeal();
  await photographMeal();

  await pressControl('Retake photo');

  expect(getShownPhotoUri()).toBe('file:///cache/photo-2.jpg');
  expect(services.fileStorage.listDeletedTemporaryUris()).toEqual(['file:///cache/photo-1.jpg']);
});

it('keeps the photo when a retake is cancelled', async () => {
  const { services } = await openLogMeal();
  await photographMeal();
  services.photoPicker.setOutcome('cancelled');

  await pressControl('Retake photo');

  expect(getShownPhotoUri()).toBe('file:///cache/photo-1.jpg');
});

it('keeps only the new file when a failed estimate is retried with another photo', async () => {
  const { services } = await openLogMeal();
  await photographMeal();
  overrideNextEstimate(createErrorResponse(422, 'no_food_found'));
  await pressControl('Estimate');

  await pressControl('Retake photo');
  await pressControl('Estimate');

  expect(services.fileStorage.listPaths()).toEqual([expect.stringMatching(/photo-2\.jpg$/)]);
});

it('does not send a removed photo', async () => {
  await openLogMeal();
  await typeMeal('borscht');
  await photographMeal();

  await pressControl('Remove photo');
  await pressControl('Estimate');

  expect(backend.estimateRequests).toEqual([{ language: 'en', text: 'borscht' }]);
});

it('explains a photo that cannot be read', async () => {
  const { services } = await openLogMeal();
  services.photoPicker.setOutcome('failure');

  await photographMeal();

  expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn’t get that photo/);
});

it('stores a photo that was taken after Android had terminated the app as a draft', async () => {
  const { services, database } = await openLogMeal();
  services.photoPicker.addPendingPhoto();

  await restartApp(services);

  expect(screen.getByText('1 meal to review')).toBeOnTheScreen();
  expect(listDrafts(database)).toMatchObject([{ source: 'photo', photoUri: expect.any(String) }]);
});

describe('cropping', () => {
  async function dragCornerToOppositeOne() {
    await photographMeal();
    await pressControl('Crop photo');
    const handle = screen.getByRole('slider', { name: 'Top left corner' });
    fireEvent(handle, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
    fireEvent(handle, 'responderMove', { nativeEvent: { pageX: 5000, pageY: 5000 } });
  }

  it('replaces the photo with the selected area', async () => {
    const { services } = await openLogMeal();
    const cropPhoto = jest.spyOn(services.photoPicker, 'cropPhoto');
    await dragCornerToOppositeOne();

    await pressControl('Done');

    expect(cropPhoto).toHaveBeenCalledWith(expect.anything(), {
      x: 768,
      y: 576,
      width: 256,
      height: 192,
    });
    expect(getShownPhotoUri()).toBe('file:///cache/photo-2.jpg');
  });

  it('changes nothing on Close', async () => {
    await openLogMeal();
    await dragCornerToOppositeOne();

    await pressControl('Close');

    expect(getShownPhotoUri()).toBe('file:///cache/photo-1.jpg');
  });
});

describe('a denied camera permission', () => {
  async function denyCamera() {
    const { services } = await openLogMeal();
    services.photoPicker.setOutcome('permissionDenied');
    await photographMeal();
    return services;
  }

  it('is explained, with a link to Settings', async () => {
    const services = await denyCamera();

    await pressControl('Open Settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Miska needs the camera/);
    expect(services.hasOpenedSystemSettings()).toBe(true);
  });

  it('leaves the Text tab usable', async () => {
    await denyCamera();

    await pressControl('Text', 'radio');
    await typeMeal();
    await pressControl('Estimate');

    expect(screen.getByRole('heading', { name: 'Review estimate' })).toBeOnTheScreen();
  });
});
