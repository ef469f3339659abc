import { percentOf } from '@lectern/domain';
import { ReviewRound } from '@lectern/offline/review';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useEngine } from '@/shell';
import { ClassStep } from './class-step';
import { backToList } from './navigation';
import { ReviewQuestion } from './review-question';
import { RoundSummary } from './round-summary';
import { WhenReady } from './when-ready';

export function RoundScreen(): ReactElement {
  return (
    <WhenReady>
      <Round />
    </WhenReady>
  );
}

// A class opens above this screen, which stays mounted and so keeps its place.
const Round = observer(function Round(): ReactElement {
  const { review } = useEngine();
  const [round, setRound] = useState(() => new ReviewRound(review));
  const { current: entry, results, size } = round;
  if (!entry) {
    return <RoundSummary results={results} onAnother={() => setRound(new ReviewRound(review))} />;
  }

  const place = results.length + 1;
  const frame = {
    heading: `Review ${place} of ${size}`,
    caption: entry.discipline?.title ?? '',
    percent: percentOf(results.length, size),
    onBack: backToList,
  };
  if (entry.subject.kind !== 'question') {
    return (
      <ClassStep
        key={entry.key}
        entry={entry}
        frame={frame}
        onFinish={(outcome) => round.finishStep(entry, outcome)}
      />
    );
  }
  return (
    <ReviewQuestion
      key={entry.key}
      entry={entry}
      question={entry.subject.question}
      frame={frame}
      nextLabel={place < size ? 'Next' : 'Finish round'}
      onNext={(correct) => round.finishStep(entry, correct ? 'recalled' : 'missed')}
    />
  );
});
