export default function PhotoViewer() {
	return null;
}
