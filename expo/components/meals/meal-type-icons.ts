import Apple from 'lucide-react-native/icons/apple';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';

export const MEAL_TYPE_ICONS = { breakfast: EggFried, lunch: Soup, dinner: Utensils, snack: Apple };
