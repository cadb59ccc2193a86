export default function BackupChores() {
	return null;
}
