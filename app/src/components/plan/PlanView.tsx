import {useNavigation} from '@react-navigation/native';
import {addDays, PLAN_SECTIONS, weekdayOf, type Day} from '@rvt/rules';
import sumBy from 'lodash/sumBy';
import {Fragment, memo, useCallback, useEffect, useMemo, useState, type ReactElement} from 'react';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {afterPaint} from '../../hooks/afterPaint';
import {useNotHome} from '../../hooks/useNotHome';
import {t} from '../../i18n';
import {Pill} from '../controls/Pill';
import {EmptyState} from '../display/EmptyState';
import {Notice} from '../display/Notice';
import {Cluster} from '../layout/Cluster';
import {IntroductionsCards, InvitationsCard} from '../together/TogetherCards';
import {useTogether} from '../together/useTogether';
import {AreaPill} from './AreaPill';
import {BookDayDialog} from './BookDayDialog';
import {CallRow, type CallAction} from './CallRow';
import {PlanCalendar} from './PlanCalendar';
import {PlanCard} from './PlanCard';
import {useHere} from './useHere';
import {usePlan} from './usePlan';

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

/** A screen holds no more. The sections below them are drawn after the first paint. */
const FIRST_ROWS = 8;

/** An app is left open for days. Each begins on today, in all areas, and without where the phone was. */
export const PlanView = memo(function PlanView(): ReactElement {
  const today = useToday();
  return <PlanFrom key={today} today={today} />;
});

/** Who to call on, on the chosen day. Each section is a `PlanCard`. */
function PlanFrom({today}: {today: Day}): ReactElement {
  useLanguage();
  const navigation = useNavigation();
  const [picked, setPicked] = useState<Day | null>(null);
  const day = picked ?? today;
  const [area, setArea] = useState<string | null>(null);
  const [here, toggleHere] = useHere();
  const [rebooking, setRebooking] = useState<string>();
  const {plan, counts: booked, areas, hasPins, holdPlace} = usePlan(day, area, here.pin);
  const together = useTogether(day, area);
  const counts = useMemo(
    () => together.otherDays.reduce((all, other) => all.set(other, (all.get(other) ?? 0) + 1), new Map(booked)),
    [booked, together.otherDays],
  );
  const notHome = useNotHome();

  const onAction = useCallback(
    (action: CallAction, rvId: string) => {
      holdPlace(rvId);
      const actions = {
        open: () => navigation.navigate('RvDetail', {rvId}),
        met: () => navigation.navigate('LogVisit', {rvId, outcome: 'met'}),
        notHome: () => notHome(rvId),
        anotherDay: () => setRebooking(rvId),
      };
      actions[action]();
    },
    [holdPlace, navigation, notHome],
  );

  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  const sections = PLAN_SECTIONS.filter(
    (_, index) => painted || sumBy(PLAN_SECTIONS.slice(0, index), above => plan[above].length) < FIRST_ROWS,
  );

  const rows = Object.values(plan).flat();
  const nearest = here.state === 'found' || here.state === 'locating';
  const pills = [
    (areas.length > 0 || area !== null) && <AreaPill key="area" areas={areas} chosen={area} onChoose={setArea} />,
    hasPins && (
      <Pill
        key="nearest"
        testID="nearest-first"
        icon="near-me"
        title={t(here.state === 'locating' ? 'plan.locating' : 'plan.nearest')}
        filled={nearest}
        toggles
        onPress={toggleHere}
      />
    ),
    day !== today && (
      <Pill key="today" testID="plan-today" title={t('rv.pickDay.today')} onPress={() => setPicked(null)} />
    ),
  ].filter(Boolean);
  return (
    <>
      <PlanCalendar day={day} counts={counts} onChoose={chosen => setPicked(chosen === today ? null : chosen)} />
      {pills.length > 0 && <Cluster>{pills}</Cluster>}
      {(here.state === 'denied' || here.state === 'unavailable') && (
        <Notice tone="error" text={t(`plan.location.${here.state}`)} />
      )}
      {hasPins && here.pin && rows.length > 0 && rows.every(({km}) => km === null) && (
        <Notice text={t('plan.location.noPins')} />
      )}
      <InvitationsCard {...together} />
      {sections.map(section => (
        <Fragment key={`${day} ${section}`}>
          <PlanCard
            testID={`plan-${section}`}
            title={
              section === 'usuallyHome'
                ? t(`plan.usuallyHome.${WEEKDAY_KEYS[weekdayOf(day)] ?? 'sun'}`)
                : t(`plan.section.${section}`)
            }
            items={plan[section]}>
            {row => (
              <CallRow
                key={row.rvId}
                {...row}
                section={section}
                day={day}
                inOneArea={area !== null}
                onAction={onAction}
              />
            )}
          </PlanCard>
          {section === 'overdue' && <IntroductionsCards {...together} />}
        </Fragment>
      ))}
      {[rows, together.invitations, together.toMake, together.awaited].every(list => list.length === 0) && (
        <EmptyState
          icon="event-available"
          title={t('plan.empty.title')}
          message={t(
            area !== null ? 'plan.empty.inArea' : counts.size > 0 ? 'plan.empty.otherDays' : 'plan.empty.none',
          )}
        />
      )}
      {rebooking && (
        <BookDayDialog
          rvId={rebooking}
          title={t('plan.anotherDay')}
          min={addDays(today, 1)}
          onClose={() => setRebooking(undefined)}
        />
      )}
    </>
  );
}
