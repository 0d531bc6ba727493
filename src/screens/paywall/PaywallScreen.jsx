import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { useAppStore, useIsPaid } from '../../hooks/useActionContext';
import { useCloseWithResult } from '../../hooks/useRouteResult';
import BenefitCard from './BenefitCard';
import PaywallHeader from './PaywallHeader';
import PaywallLinks from './PaywallLinks';
import PlanOffer from './PlanOffer';
import { describePlan } from './paywallText';

/** params.feature is the gated action, which useFeatureGate continues when this screen closes. */
const PaywallScreen = ({ route }) => {
  const isPaid = useIsPaid();
  const closeWithResult = useCloseWithResult();
  const plan = describePlan(useAppStore(state => state.settings));

  if (!isPaid) {
    return <PlanOffer feature={route.params?.feature} />;
  }

  const footer = (
    <>
      <ActionButton label="Continue" onPress={() => closeWithResult()} />
      <PaywallLinks />
    </>
  );

  return (
    <ScreenFrame
      header={<PaywallHeader subtitle="Everything is unlocked." />}
      footer={footer}
    >
      <ScrollContent overlapsHeader>
        <Banner
          isAlert
          icon="check-decagram-outline"
          tone="success"
          title={plan.title}
          message={`${plan.subtitle}. ${plan.billingNote}`}
        />
        <BenefitCard />
      </ScrollContent>
    </ScreenFrame>
  );
};

export default PaywallScreen;
