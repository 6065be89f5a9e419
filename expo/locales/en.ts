import common from './en/common.json';
import errors from './en/errors.json';
import units from './en/units.json';
import meal from './en/meal.json';
import onboarding from './en/onboarding.json';
import signIn from './en/sign-in.json';
import today from './en/today.json';
import water from './en/water.json';
import ai from './en/ai.json';
import logMeal from './en/log-meal.json';
import mealEditor from './en/meal-editor.json';
import mealDetail from './en/meal-detail.json';
import frequentMeals from './en/frequent-meals.json';
import history from './en/history.json';
import profiles from './en/profiles.json';
import measurements from './en/measurements.json';
import progress from './en/progress.json';
import health from './en/health.json';
import coach from './en/coach.json';
import paywall from './en/paywall.json';
import settings from './en/settings.json';
import legal from './en/legal.json';
import sync from './en/sync.json';
import widgets from './en/widgets.json';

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
