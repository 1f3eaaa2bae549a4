// Icons are imported one by one because Metro would bundle the whole set behind the index module.
import type {LucideIcon} from 'lucide-react-native';
import Blocks from 'lucide-react-native/icons/blocks';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Cog from 'lucide-react-native/icons/cog';
import Cross from 'lucide-react-native/icons/cross';
import Factory from 'lucide-react-native/icons/factory';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Route from 'lucide-react-native/icons/route';
import Split from 'lucide-react-native/icons/split';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trees from 'lucide-react-native/icons/trees';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type {ProjectType, Subtype} from '@/domain/types';

export const TYPE_ICONS: Record<ProjectType, LucideIcon> = {
  transport: TrainFront,
  jobs: BriefcaseBusiness,
  infra: Landmark,
  housing: House,
};

export const SUBTYPE_ICONS: Record<Subtype, LucideIcon> = {
  rail: TrainFront,
  road: Route,
  station: TramFront,
  interchange: Split,
  industrial_complex: Factory,
  logistics_complex: Warehouse,
  factory: Cog,
  school: GraduationCap,
  park: Trees,
  hospital: Cross,
  cultural_facility: Library,
  public_office: Landmark,
  redevelopment: Hammer,
  reconstruction: House,
  small_block: Blocks,
  remodeling: PaintRoller,
};
