import { AnalysisScreen } from '@/screens/analysis/AnalysisScreen';
import { AssessmentScreen } from '@/screens/assessments/AssessmentScreen';
import { AssessmentsScreen } from '@/screens/assessments/AssessmentsScreen';
import { SuggestionsScreen } from '@/screens/suggestions/SuggestionsScreen';

/** @type {import('.').Route[]} */
export const analysisRoutes = [
  { name: 'Analysis', component: AnalysisScreen, path: 'analysis' },
  { name: 'Assessments', component: AssessmentsScreen, path: 'assessments', tab: 'Analysis' },
  { name: 'Assessment', component: AssessmentScreen, path: 'assessments/:id', tab: 'Analysis' },
  { name: 'Suggestions', component: SuggestionsScreen, path: 'suggestions', tab: 'Devices' },
];
