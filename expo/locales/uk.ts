import common from './uk/common.json';
import errors from './uk/errors.json';
import units from './uk/units.json';
import meal from './uk/meal.json';
import onboarding from './uk/onboarding.json';
import signIn from './uk/sign-in.json';
import today from './uk/today.json';
import water from './uk/water.json';
import ai from './uk/ai.json';
import logMeal from './uk/log-meal.json';
import mealEditor from './uk/meal-editor.json';
import mealDetail from './uk/meal-detail.json';
import frequentMeals from './uk/frequent-meals.json';
import history from './uk/history.json';
import profiles from './uk/profiles.json';
import measurements from './uk/measurements.json';
import progress from './uk/progress.json';
import health from './uk/health.json';
import coach from './uk/coach.json';
import paywall from './uk/paywall.json';
import settings from './uk/settings.json';
import legal from './uk/legal.json';
import sync from './uk/sync.json';
import widgets from './uk/widgets.json';

export default {
  common,
  errors,
  units,
  meal,
  onboarding,
  signIn,
  today,
  water,
  ai,
  logMeal,
  mealEditor,
  mealDetail,
  frequentMeals,
  history,
  profiles,
  measurements,
  progress,
  health,
  coach,
  paywall,
  settings,
  legal,
  sync,
  widgets,
};
