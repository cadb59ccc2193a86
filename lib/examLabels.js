import { TYPE_LABELS, ZONE_LABELS } from '../constants/exams.js';

/** "CT scan, Thorax" */
export const examTitle = ({ type, zone }) => `${TYPE_LABELS[type]}, ${ZONE_LABELS[zone]}`;
