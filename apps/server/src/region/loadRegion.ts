import { loadSettingFile } from '../config/loadSettingFile';
import { describeIssues } from '../http/describeIssues';
import { type RegionConfig, regionConfigSchema } from './RegionConfig';

export function loadRegion(path: string): RegionConfig {
  return loadSettingFile('REGION_CONFIG_PATH', path, (text) => {
    const { data, error } = regionConfigSchema.safeParse(JSON.parse(text), { reportInput: true });
    if (error) {
      throw new Error(describeIssues(error, 'region'));
    }
    return data;
  });
}
