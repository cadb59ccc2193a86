export default function ShareForm() {
	return null;
}
