export default function PhotoChores() {
	return null;
}
