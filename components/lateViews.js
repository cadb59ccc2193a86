// Everything that the first screen does not need. Routes reach these through lateView().
export { default as ArticleList } from './articles/ArticleList';
export { default as ArticleText } from './articles/ArticleText';
export { default as Background } from './Background';
export { default as BackupNotices } from './backup/BackupNotices';
export { default as Recovered } from './backup/Recovered';
export { default as SignInForm } from './backup/SignInForm';
export { default as ExamDetail } from './exams/ExamDetail';
export { default as ExamForm } from './exams/ExamForm';
export { default as Dashboard } from './history/Dashboard';
export { default as PhotoViewer } from './photos/PhotoViewer';
export { default as ProfileForm } from './profiles/ProfileForm';
export { default as DoseMethod } from './settings/DoseMethod';
export { default as Settings } from './settings/Settings';
export { default as ShareForm } from './share/ShareForm';
