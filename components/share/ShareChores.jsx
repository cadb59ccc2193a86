export default function ShareChores() {
	return null;
}
