export { ExerciseListScreen as default } from '../../components/health/workouts/records/ExerciseListScreen';
