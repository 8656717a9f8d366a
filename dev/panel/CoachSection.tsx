import { useQuery } from '@tanstack/react-query';
import { Banner } from '../../src/components/Banner';
import { SectionLabel } from '../../src/components/SectionLabel';
import { useEnvironment } from './EnvironmentContext';
import { FakeSwitch } from './FakeSwitch';

type CoachStatus = { isCoachFake: boolean; isTranscriberFake: boolean };

export function CoachSection() {
  const { developmentApi, fakes } = useEnvironment();
  const { data: status } = useQuery({
    queryKey: ['coachStatus'],
    queryFn: () => developmentApi.get<CoachStatus>('/coach'),
    networkMode: 'always',
  });
  return (
    <>
      <SectionLabel
        label="Coach"
        value={status?.isCoachFake === false ? 'Your model' : undefined}
      />
      {status?.isCoachFake && (
        <Banner
          icon="script-text-outline"
          message="The coach is a scripted fake. Set COACH_BASE_URL and COACH_MODEL to use a model."
        />
      )}
      {status?.isTranscriberFake && (
        <Banner
          icon="script-text-outline"
          message="Every clip gets the same fake transcript. Set TRANSCRIPTION_BASE_URL and TRANSCRIPTION_MODEL to use a model."
        />
      )}
      {fakes.recorder && (
        <>
          <FakeSwitch
            label="Microphone permission"
            state={fakes.recorder.state}
            field="answer"
            options={{ Granted: 'granted', Denied: 'blocked' }}
          />
          <FakeSwitch
            label="Microphone input"
            state={fakes.recorder.state}
            field="input"
            options={{
              Speech: 'speech',
              Silence: 'silence',
              Failure: 'failure',
            }}
          />
        </>
      )}
    </>
  );
}
