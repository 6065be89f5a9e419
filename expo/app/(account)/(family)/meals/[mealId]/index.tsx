export { MealDetailScreen as default } from '@/components/meal-detail/MealDetailScreen';
