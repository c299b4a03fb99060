export {CheckInFlags} from './components/CheckInFlags';
export {GapNotice} from './components/GapNotice';
export {LocationWarning} from './components/LocationWarning';
export {NextVisitHero} from './components/NextVisitHero';
export {PeriodStepper} from './components/PeriodStepper';
export {PinMap, type Pin} from './components/PinMap';
export {PositionDot} from './components/PositionDot';
export {StopPin} from './components/StopPin';
export {TrackingSign} from './components/TrackingSign';
export {VisitRow} from './components/VisitRow';
export {WeekStrip} from './components/WeekStrip';
export {useApplicantName} from './hooks/useApplicantName';
export {useDayRoute, type DayRoute} from './hooks/useDayRoute';
export {useDirections} from './hooks/useDirections';
export {usePosition} from './hooks/usePosition';
export {useShift} from './hooks/useShift';
export {useToday, useTodayVisits} from './hooks/useToday';
export {useVisitPin} from './hooks/useVisitPin';
export {
  bookVisit,
  changeVisit,
  stepVisit,
  type VisitDetails,
  type VisitStep,
} from './services/commands';
export {visitsOn} from './services/visitsOn';
