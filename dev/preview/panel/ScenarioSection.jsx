import { SCENARIOS } from '../scenarios';
import PanelSection from './PanelSection';

const ScenarioSection = ({ selectedId, onRelaunch, onReset }) => (
  <PanelSection
    title="Scenario"
    accessory={
      <div className="button-row">
        <button onClick={onRelaunch}>Relaunch app</button>
        <button onClick={onReset}>Reset data</button>
      </div>
    }
  >
    <nav className="scenario-grid" aria-label="Scenarios">
      {SCENARIOS.map(({ id, label, description }) => (
        <a
          key={id}
          className="tile"
          href={`?scenario=${id}`}
          aria-current={id === selectedId}
        >
          <strong>{label}</strong>
          <small>{description}</small>
        </a>
      ))}
    </nav>
  </PanelSection>
);

export default ScenarioSection;
