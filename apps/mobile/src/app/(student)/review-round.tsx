import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundScreen, SingleQuestionScreen } from '@/features/review';

export default function ReviewRoundRoute(): ReactElement {
  const { question } = useLocalSearchParams<{ question?: string }>();
  return question ? <SingleQuestionScreen key={question} questionId={question} /> : <RoundScreen />;
}
