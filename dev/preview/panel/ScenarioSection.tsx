import { getScenarioPath, SCENARIO_IDS, SCENARIO_TITLES } from '../../scenarios/scenarioTitles';

export function ScenarioSection() {
  return (
    <nav aria-label="Scenarios">
      <h2>Start from a scenario</h2>
      <div className="actions">
        {SCENARIO_IDS.map((scenarioId) => (
          <a key={scenarioId} className="button" href={getScenarioPath(scenarioId)}>
            {SCENARIO_TITLES[scenarioId]}
          </a>
        ))}
      </div>
    </nav>
  );
}
