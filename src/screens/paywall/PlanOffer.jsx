import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { purchaseProduct, restorePurchases } from '../../actions/billing';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { useActionContext } from '../../hooks/useActionContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { usePalette } from '../../hooks/useTheme';
import BenefitCard from './BenefitCard';
import PaywallHeader from './PaywallHeader';
import PaywallLinks from './PaywallLinks';
import PlanCard from './PlanCard';
import {
  NOTHING_TO_RESTORE,
  REASONS_BY_FEATURE,
  STORE_UNAVAILABLE,
  describeProduct,
} from './paywallText';
import { useProducts } from './useProducts';

const PlanOffer = ({ feature }) => {
  const context = useActionContext();
  const palette = usePalette();
  const { status, products, reloadProducts } = useProducts();
  const { runningTaskName, runTask } = useExclusiveTask();
  const [selectedId, setSelectedId] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const selectedProduct =
    products.find(({ id }) => id === selectedId) ?? products[0];
  const selectedText = selectedProduct && describeProduct(selectedProduct);
  const banner =
    outcome ?? (status === 'unavailable' ? STORE_UNAVAILABLE : null);

  const runStoreTask = (taskName, task) =>
    runTask(taskName, () => {
      setOutcome(null);
      return task().catch(() => setOutcome(STORE_UNAVAILABLE));
    });

  const handlePurchase = () =>
    runStoreTask('purchase', () =>
      purchaseProduct(context, selectedProduct.id),
    );

  const handleRestore = () =>
    runStoreTask('restore', async () => {
      if ((await restorePurchases(context)) === 'free') {
        setOutcome(NOTHING_TO_RESTORE);
      }
    });

  const handleRetry = () => {
    setOutcome(null);
    reloadProducts();
  };

  const footer = (
    <>
      {banner && <Banner isAlert {...banner} />}
      {status === 'unavailable' && (
        <ActionButton icon="refresh" label="Retry" onPress={handleRetry} />
      )}
      {status === 'ready' && (
        <>
          <ActionButton
            label={selectedText.buyLabel}
            isBusy={runningTaskName === 'purchase'}
            onPress={handlePurchase}
          />
          <AppText variant="caption" color="textSecondary" style={styles.terms}>
            {selectedText.terms}
          </AppText>
        </>
      )}
      <PaywallLinks>
        <ActionButton
          isCompact
          variant="plain"
          label="Restore"
          isBusy={runningTaskName === 'restore'}
          onPress={handleRestore}
        />
      </PaywallLinks>
    </>
  );

  return (
    <ScreenFrame
      header={
        <PaywallHeader
          subtitle={REASONS_BY_FEATURE[feature] ?? 'You are on the free plan.'}
        />
      }
      footer={footer}
    >
      <ScrollContent overlapsHeader>
        <BenefitCard />
        {status === 'loading' && (
          <Card style={styles.loading}>
            <ActivityIndicator aria-hidden color={palette.primaryText} />
            <AppText color="textSecondary">Loading prices…</AppText>
          </Card>
        )}
        {products.map(product => (
          <PlanCard
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </ScrollContent>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
  loading: { alignItems: 'center', paddingVertical: 48 },
});

export default PlanOffer;
