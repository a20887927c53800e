/** Charts that several screens use. */
export { StackedBarChart } from './StackedBarChart';
