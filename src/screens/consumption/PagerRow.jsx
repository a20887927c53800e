import { IconButton, Row } from '@/components/ui';

/** `children` between a previous and a next arrow. An arrow without a handler is disabled. */
export function PagerRow({ previousLabel, nextLabel, onPrevious, onNext, style, children }) {
  return (
    <Row gap={0} justify="space-between" style={style}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        tint="transparent"
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      {children}
      <IconButton icon="chevron-forward" label={nextLabel} tint="transparent" disabled={!onNext} onPress={onNext} />
    </Row>
  );
}
