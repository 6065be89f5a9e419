import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';

export const HEALTH_APPEARANCE = {
  steps: { icon: Footprints, color: 'carbs' },
  activeKcal: { icon: Flame, color: 'protein' },
  sleepMinutes: { icon: Moon, color: 'action' },
} as const;
