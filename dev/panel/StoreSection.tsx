import { PLAN_NAMES } from '@/components/paywall/paywallText';
import { Button, Chip, Column, Row, Text } from '@/components/ui';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { PRODUCT_IDS } from '@/types/entitlement';
import { MS_PER_SEC } from '@/utils/timeUnits';
import { useState } from 'react';

import type { FakePurchaseService, PurchaseSwitches } from '../fakePurchaseService';

const LATENCIES_MS = [0, 2000, 10_000];

const TOGGLES = [
  { name: 'offline', label: 'Offline' },
  { name: 'refusal', label: 'Refuse payment' },
  { name: 'cancellation', label: 'Cancel sheet' },
  { name: 'approvalRequired', label: 'Ask to Buy' },
  { name: 'trialEligible', label: 'Trial eligible' },
  { name: 'expired', label: 'Expired' },
] as const;

export function StoreSection({ purchaseService }: { purchaseService: FakePurchaseService }) {
  const { entitlementMonitor } = useAppRuntime();
  const [switches, setShownSwitches] = useState(purchaseService.getSwitches);

  function setSwitches(changes: Partial<PurchaseSwitches>) {
    purchaseService.setSwitches(changes);
    setShownSwitches(purchaseService.getSwitches());
    entitlementMonitor.checkStore();
  }

  function approvePurchase() {
    purchaseService.approvePendingPurchase();
    setShownSwitches(purchaseService.getSwitches());
  }

  return (
    <Column>
      <Text variant="label" color="textSecondary">
        Store
      </Text>
      <Row wrap>
        {[null, ...Object.values(PRODUCT_IDS)].map((ownedProductId) => (
          <Chip
            key={String(ownedProductId)}
            role="radio"
            label={`Owns ${ownedProductId ? PLAN_NAMES[ownedProductId] : 'nothing'}`}
            selected={switches.ownedProductId === ownedProductId}
            onPress={() => setSwitches({ ownedProductId })}
          />
        ))}
      </Row>
      <Row wrap>
        {TOGGLES.map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            selected={switches[name]}
            onPress={() => setSwitches({ [name]: !switches[name] })}
          />
        ))}
      </Row>
      <Row wrap>
        {LATENCIES_MS.map((latencyMs) => (
          <Chip
            key={latencyMs}
            role="radio"
            label={`Latency ${latencyMs / MS_PER_SEC} s`}
            selected={switches.latencyMs === latencyMs}
            onPress={() => setSwitches({ latencyMs })}
          />
        ))}
      </Row>
      {switches.pendingProductId !== null && (
        <Button label="Approve the pending purchase" variant="secondary" compact onPress={approvePurchase} />
      )}
    </Column>
  );
}
