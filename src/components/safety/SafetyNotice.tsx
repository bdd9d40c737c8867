import { Column, IconBadge, type IconName, Row, Text } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const SAFETY_POINTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'information-outline',
    title: 'Wellness, not medical advice',
    text: 'Sorrel gives general wellness information, not medical advice. Calorie figures are approximate.',
  },
  {
    icon: 'hand-back-left-outline',
    title: 'Listen to your body',
    text: 'Stop if you feel pain, dizziness or discomfort.',
  },
  {
    icon: 'stethoscope',
    title: 'When to check first',
    text: 'Ask a clinician before you begin if you are pregnant, have recently given birth or had surgery, or have an injury, osteoporosis or a heart condition.',
  },
];

export function SafetyNotice() {
  const { hasLargeText } = useWindowLayout();
  return (
    <Column gap="md">
      {SAFETY_POINTS.map(({ icon, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          {!hasLargeText && <IconBadge icon={icon} />}
          <Column fill gap="xs">
            <Text variant="bodyStrong">{title}</Text>
            <Text color="textSecondary">{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
