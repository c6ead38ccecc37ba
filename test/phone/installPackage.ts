import { SAMPLE_FOLDER } from '../regions';
import { network } from './fakeNetwork';

/**
 * Downloads a package through the app's own code and returns the open region. With another
 * folder it is an update. The app is required late, so this also works after `jest.resetModules()`.
 */
export async function installPackage(folder: string = SAMPLE_FOLDER) {
  const { refreshOffer } = jest.requireActual('@features/offline/services/offer.service');
  const { downloadPackage } = jest.requireActual('@features/offline/services/package.service');
  const { usePackage } = jest.requireActual('@features/offline/store/package.store');
  network.folder = folder;
  await refreshOffer();
  if (!usePackage.getState().offer) throw new Error(`There is no package in ${folder}.`);
  await downloadPackage();
  const { region, activity } = usePackage.getState();
  if (activity.step === 'failed') throw new Error(`Download failed: ${activity.problem.kind}`);
  return region;
}
