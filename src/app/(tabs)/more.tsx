import { MoreScreen } from '@/features/more/more-screen';
import { DownloadCard } from '@/features/offline/download-card';
import { NightModeSetting } from '@/features/settings/night-mode-setting';

export default function MoreRoute() {
  return <MoreScreen downloadCard={<DownloadCard />} nightModeSetting={<NightModeSetting />} />;
}
