import path from 'node:path';
import { assemblePackage, type Progress } from './assemble';
import { publishPackage } from './publish';
import type { BuildReport } from './report';
import { readSampleSources } from './sample';
import { readSources } from './sources';
import { findSourceFiles } from './sources/files';
import { hashInputs, isUpToDate } from './staleness';

export const CURATION_FOLDER = path.join(__dirname, 'curation');
export const SAMPLE_CURATION_FOLDER = path.join(CURATION_FOLDER, 'sample');

interface BuildOptions {
  /** Null builds the sample valley. */
  sourceFolder: string | null;
  outputFolder: string;
  onlyIfStale: boolean;
  progress: Progress;
}

/** Builds and publishes a package. Returns null where it was already up to date. */
export async function buildRegion(options: BuildOptions): Promise<BuildReport | null> {
  const { sourceFolder, outputFolder, onlyIfStale, progress } = options;
  const inputsSha256 = hashInputs(sourceFolder ? Object.values(findSourceFiles(sourceFolder)) : []);
  if (onlyIfStale && isUpToDate(outputFolder, inputsSha256)) return null;

  progress(sourceFolder ? `Reading the sources in ${sourceFolder}` : 'Making the sample valley');
  const { bytes, report } = sourceFolder
    ? await assemblePackage(await readSources(sourceFolder), CURATION_FOLDER, progress)
    : await assemblePackage(await readSampleSources(), SAMPLE_CURATION_FOLDER, progress);

  progress(`Writing the package to ${outputFolder}`);
  publishPackage(outputFolder, bytes, { inputsSha256, ...report });
  return report;
}
